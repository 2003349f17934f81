import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRestoreFlow } from '../../components/backup/useRestoreFlow';
import { FieldScrollView } from '../../components/forms/FieldScrollView';
import { FormCard } from '../../components/forms/FormCard';
import {
  MoveFields,
  moveFormSchema,
  type MoveFormValues,
} from '../../components/forms/MoveFields';
import { Gradient } from '../../components/layout/Gradient';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { Button } from '../../components/ui/Button';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { getDefaultCurrencyCode } from '../../domain/currencies';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { createMove } from '../../services/moves';
import { createThemedStyles, SPACING } from '../../theme';
import { CurrencyField } from './components/CurrencyField';

const EMPTY_VALUES: MoveFormValues = {
  name: '',
  departureDate: '',
  origin: '',
  destination: '',
  senderName: null,
  forwardingAddress: null,
};

export function MoveSetupScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const { runWithErrorDialog } = useDialogs();
  const startRestore = useRestoreFlow();
  const [currency, setCurrency] = useState(() =>
    getDefaultCurrencyCode(services.localization.getCurrencyCode()),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(moveFormSchema),
    defaultValues: EMPTY_VALUES,
  });
  const handleSave = handleSubmit(values =>
    runWithErrorDialog(() => createMove(services, { ...values, currency })),
  );

  return (
    <ScreenContainer
      footer={
        <>
          <Button label="Save" onPress={handleSave} />
          <Button
            label="Restore backup"
            variant="plain"
            onPress={startRestore}
          />
        </>
      }
    >
      <Gradient style={styles.gradient} />
      <View style={{ height: insets.top }} />
      <FieldScrollView>
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <Logo size={36} />
            <Text variant="cardTitle" color="onGradient">
              Handback
            </Text>
          </View>
          <Text variant="heroTitle" color="onGradient" role="heading">
            Set up your move
          </Text>
          <Text color="onGradient">
            Every deadline, receipt and refund in one place, kept only on this
            phone.
          </Text>
        </View>
        <View style={styles.body}>
          <View style={styles.bodyBackground} />
          <FormCard>
            <MoveFields control={control} />
            <CurrencyField code={currency} onChange={setCurrency} />
          </FormCard>
        </View>
      </FieldScrollView>
    </ScreenContainer>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The gradient is fixed behind the content, so the status bar stays on green while it scrolls.
  gradient: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  introduction: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.xl,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
  },
  body: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  bodyBackground: {
    position: 'absolute',
    top: SPACING.xxl,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
}));
