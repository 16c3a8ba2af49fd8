import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskProgress } from '../../components/task-progress';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { spacing } from '../../theme';

const TEXTS = {
  reading: { title: 'Reading the file', message: 'Nothing is added until you confirm.' },
  saving: { title: 'Adding your history', message: 'Keep the app open until this finishes.' },
};

interface ImportProgressProps {
  status: keyof typeof TEXTS;
  progress: number;
}

export function ImportProgress({ status, progress }: ImportProgressProps): ReactElement {
  const { title, message } = TEXTS[status];
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      <TaskProgress label={title} progress={progress} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.xxl },
});
