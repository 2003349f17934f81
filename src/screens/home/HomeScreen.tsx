import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../app/navigation/routes';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { Icon } from '../../components/ui/Icon';
import { PressTarget } from '../../components/ui/PressTarget';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  createThemedStyles,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from '../../theme';
import { Checklist } from './components/Checklist';
import { HomeHeader } from './components/HomeHeader';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTasks = useDatabaseQuery(
    database => database.listRecords('tasks').length > 0,
  );
  return (
    <ScreenContainer>
      <HomeHeader />
      <Checklist />
      {hasTasks && (
        <View
          style={[
            styles.addButtonFrame,
            { bottom: insets.bottom + SPACING.lg },
          ]}
        >
          <PressTarget
            label="Add task"
            onPress={() => navigation.navigate('TaskEdit')}
            style={styles.addButton}
          >
            <Icon name="add" color="onPrimary" size={30} />
          </PressTarget>
        </View>
      )}
    </ScreenContainer>
  );
}

const useStyles = createThemedStyles(colors => ({
  addButtonFrame: { position: 'absolute', right: SPACING.lg },
  addButton: {
    width: SIZES.addButton,
    height: SIZES.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
}));
