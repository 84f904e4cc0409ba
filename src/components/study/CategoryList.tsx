import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBank, useCategoryId, useRuntime } from '../../hooks/runtime';
import { useSafely } from '../../hooks/useSafely';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { TappableCard } from '../ui/Card';
import { RadioRing } from '../ui/RadioRing';
import { Text } from '../ui/Text';

/** One tap chooses a category and stores the choice. */
export function CategoryList({ onChosen }: { onChosen?(): void }): ReactElement {
  const { t } = useTexts();
  const { settings } = useRuntime();
  const { categories } = useBank();
  const chosenId = useCategoryId();
  const { isCramped } = useTheme();
  const safely = useSafely();

  async function choose(id: string): Promise<void> {
    if (await safely(() => settings.save('categoryId', id))) {
      onChosen?.();
    }
  }

  return (
    <View role="radiogroup" aria-label={t('settings.category')} style={layout.stack}>
      {categories.map(({ id, title }) => (
        <TappableCard
          key={id}
          testID={`category-${id}`}
          role="radio"
          aria-checked={id === chosenId}
          onPress={() => choose(id)}
          style={!isCramped && layout.row}
        >
          <RadioRing isChosen={id === chosenId} />
          <Text variant="button" style={layout.fill}>
            {title}
          </Text>
        </TappableCard>
      ))}
    </View>
  );
}
