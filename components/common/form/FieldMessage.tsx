import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {useAnnouncement} from '../use-announcement';

interface FieldMessageProps {
  /** An error blocks saving, and a warning does not. */
  severity: 'error' | 'warning';
  message: string;
}

export function FieldMessage({
  severity,
  message,
}: FieldMessageProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.message}>
      <Icon
        icon={severity === 'error' ? CircleAlert : TriangleAlert}
        color={severity}
        size={14}
      />
      <AppText
        variant="caption"
        color={severity}
        role="alert"
        style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flex: 1},
});
