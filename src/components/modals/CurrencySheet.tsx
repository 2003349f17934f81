import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { searchCurrencies, type Currency } from '../../domain/currencies';
import { usePlatform } from '../../hooks/usePlatform';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { SearchField } from '../forms/SearchField';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { PressTarget } from '../ui/PressTarget';
import type { CloseOverlay } from './overlayContexts';
import { Sheet, SheetHeader } from './Sheet';

const TITLE = 'Choose currency';

interface CurrencySheetProps {
  selectedCode: string;
  onClose: CloseOverlay<string>;
}

export function CurrencySheet({
  selectedCode,
  onClose,
}: CurrencySheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { localization } = usePlatform();
  const [query, setQuery] = useState('');

  function renderCurrency({ item }: { item: Currency }): ReactElement {
    const isSelected = item.code === selectedCode;
    return (
      <PressTarget
        role="radio"
        aria-checked={isSelected}
        label={`${item.code}, ${item.name}`}
        onPress={() => onClose(item.code)}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <Text
          variant="rowTitle"
          color={isSelected ? 'primary' : 'text'}
          style={styles.code}
        >
          {item.code}
        </Text>
        <Text color={isSelected ? 'text' : 'textSecondary'} style={styles.name}>
          {item.name}
        </Text>
        {isSelected && (
          <Icon name="checkmark-circle" color="primary" size={24} />
        )}
      </PressTarget>
    );
  }

  return (
    <Sheet title={TITLE} onDismiss={() => onClose()} isFullHeight>
      <SheetHeader title={TITLE} onDismiss={() => onClose()} />
      <View style={styles.search}>
        <SearchField
          label="Search name, country or code"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetFlatList
        data={searchCurrencies(query, [
          selectedCode,
          localization.getCurrencyCode(),
        ])}
        keyExtractor={(currency: Currency) => currency.code}
        renderItem={renderCurrency}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title="Nothing matches"
            message="Try a name such as Yen or a code such as JPY."
          />
        }
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  code: { minWidth: 44 },
  name: { flex: 1 },
}));
