import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {searchDocuments} from '../../models/documents/document-search';
import {selectListedDocuments} from '../../store/documents/document-selectors';
import {selectBoatSearchTexts} from '../../store/records/boat-search';
import {selectBoats} from '../../store/records/boat-selection';
import {useAppSelector} from '../common/app-hooks';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {Button} from '../common/Button';
import {EmptyState, NoSearchResults} from '../common/EmptyState';
import {RecordList} from '../common/list/RecordList';
import {NoBoatState} from '../common/NoBoatState';
import {Screen} from '../common/screen/Screen';
import {HeaderButton} from '../common/screen/ScreenHeader';
import {SearchField} from '../common/SearchField';
import {AvailabilityStrip} from './AvailabilityStrip';
import {DocumentRow} from './DocumentRow';
import {DocumentTotals} from './DocumentTotals';

export function DocumentsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasBoats = useAppSelector(state => selectBoats(state).length > 0);
  const boatSearchTexts = useAppSelector(selectBoatSearchTexts);
  const documents = useAppSelector(selectListedDocuments);
  const [query, setQuery] = useState('');
  const matchingDocuments = useMemo(
    () =>
      searchDocuments(documents, query, boatSearchTexts, type =>
        t(`documents.types.${type}`),
      ),
    [boatSearchTexts, query, documents, t],
  );

  function addDocument(): void {
    navigation.navigate('DocumentEdit', {});
  }

  function renderEmptyState(): ReactElement {
    if (!hasBoats) {
      return <NoBoatState message={t('documents.noBoat')} />;
    }
    if (documents.length > 0) {
      return <NoSearchResults query={query} />;
    }
    return (
      <EmptyState
        icon={FileText}
        title={t('documents.empty.title')}
        message={t('documents.empty.message')}>
        <Button label={t('documents.empty.action')} onPress={addDocument} />
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t('common.tabs.documents')}
      headerRight={
        hasBoats && (
          <HeaderButton
            icon={Plus}
            label={t('documents.add')}
            onPress={addDocument}
          />
        )
      }
      headerBottom={<BoatSwitcher />}>
      <AvailabilityStrip />
      <RecordList
        items={matchingDocuments}
        getItemId={document => document.id}
        getGroupKey={document => document.type}
        getGroupTitle={document => t(`documents.types.${document.type}`)}
        renderRow={document => <DocumentRow document={document} />}
        header={
          documents.length > 0 && (
            <SearchField
              label={t('documents.search')}
              query={query}
              onChange={setQuery}
            />
          )
        }
        footer={<DocumentTotals documents={matchingDocuments} />}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
