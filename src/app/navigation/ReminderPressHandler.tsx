import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useServices } from '../../hooks/useServices';

/** Opens the task of a pressed reminder once the app is unlocked. */
export function ReminderPressHandler(): null {
  const { database, notificationScheduler } = useServices();
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const [taskId, setTaskId] = useState<string | null>(null);

  useEffect(
    () => notificationScheduler.subscribeToPresses(setTaskId),
    [notificationScheduler],
  );
  useEffect(() => {
    if (taskId === null || isLocked) {
      return;
    }
    setTaskId(null);
    if (database.getRecord('tasks', taskId)) {
      navigation.navigate('TaskDetail', { taskId });
    }
  }, [database, isLocked, navigation, taskId]);

  return null;
}
