import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconCircle } from '../../../components/ui/IconCircle';
import { CATEGORY_STYLES } from '../../../theme';

export function NoTasksState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="checkmark-done"
      title="No tasks yet"
      message="Add everything you need to cancel, return or get money back from."
      decoration={
        <>
          <IconCircle
            {...CATEGORY_STYLES.utility}
            size={40}
            style={styles.topLeft}
          />
          <IconCircle
            {...CATEGORY_STYLES.internet}
            size={44}
            style={styles.topRight}
          />
          <IconCircle
            {...CATEGORY_STYLES.membership}
            size={36}
            style={styles.bottomRight}
          />
        </>
      }
    >
      <Button
        label="Add task"
        icon="add"
        onPress={() => navigation.navigate('TaskEdit')}
      />
      <Button
        label="Pick from common tasks"
        variant="tinted"
        onPress={() => navigation.navigate('TaskTemplates')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  topLeft: { position: 'absolute', top: 8, left: 4 },
  topRight: { position: 'absolute', top: 0, right: 2 },
  bottomRight: { position: 'absolute', bottom: 4, right: 10 },
});
