import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CrashReportService} from '../../services/crash-report-service';
import {Button} from '../common/Button';
import {BrandScreen} from '../common/screen/BrandScreen';

interface ErrorBoundaryProps {
  crashReports: CrashReportService;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Reports a rendering error and offers a way back. The store lives above it, so no record is lost. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasFailed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasFailed: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReports.recordError(error, 'render');
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <RecoveryScreen onRecover={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({onRecover}: {onRecover: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <BrandScreen
      title={t('recovery.crash.title')}
      message={t('recovery.crash.message')}>
      <Button
        variant="brandPrimary"
        label={t('recovery.crash.action')}
        onPress={onRecover}
      />
    </BrandScreen>
  );
}
