import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { cite, type LawReference } from '../../domain/law/law';
import type { MistakeGroup } from '../../domain/progress/mistakes';
import type { RoundScope } from '../../domain/quiz/quizRequest';
import { useOpenLaw } from '../../hooks/useOpenLaw';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

function LawHeading({ law }: { law: LawReference }): ReactElement {
  const openLaw = useOpenLaw();
  return (
    <Tappable testID="law-reference" onPress={() => openLaw(law)} style={layout.tightRow}>
      <Icon name="law" />
      <View style={layout.shrink}>
        <Text variant="label">{cite(law)}</Text>
        <Text variant="caption" color="muted">
          {law.provision?.title}
        </Text>
      </View>
      <Icon name="forward" color="muted" size={16} />
    </Tappable>
  );
}

interface Props {
  group: MistakeGroup;
  onStart(scope: RoundScope): void;
}

export function GroupHeading({ group, onStart }: Props): ReactElement {
  const { t } = useTexts();
  const { isCramped } = useTheme();
  return (
    <View testID="group" style={isCramped ? layout.lines : layout.row}>
      <View style={!isCramped && layout.fill}>
        {group.law ? (
          <LawHeading law={group.law} />
        ) : (
          <Text role="heading" variant="label">
            {group.topic?.title ?? t('mistakes.noLaw')}
          </Text>
        )}
      </View>
      <Button
        testID="start-group"
        kind="secondary"
        isSmall
        label={t('mistakes.startGroup', { size: group.mistakes.length })}
        onPress={() => onStart(group.scope)}
      />
    </View>
  );
}
