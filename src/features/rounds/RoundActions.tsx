// What can be done to the chosen wheels. The less usual things unfold from one button.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corners, spacing } from '@/theme';
import { type ButtonProps, ButtonRow } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Raised } from '@/ui/Raised';

const MORE_ACTIONS = ['move', 'status', 'plan'] as const;
export const ROUND_ACTIONS = ['care', 'weigh', ...MORE_ACTIONS] as const;
export type RoundAction = (typeof ROUND_ACTIONS)[number];

interface Props {
  isDisabled: boolean;
  onChoose(action: RoundAction): void;
}

export function RoundActions({ isDisabled, onChoose }: Props) {
  const { t } = useTranslation();
  const [showsMore, setShowsMore] = useState(false);
  const buttonFor = (action: RoundAction): ButtonProps => ({
    label: t(`rounds.actions.${action}`),
    look: action === 'care' ? 'main' : 'plain',
    disabled: isDisabled,
    onPress: () => onChoose(action),
  });
  return (
    <>
      {showsMore && <ButtonRow buttons={MORE_ACTIONS.map(buttonFor)} />}
      <View style={styles.row}>
        <Raised
          aria-label={t('rounds.more')}
          aria-expanded={showsMore}
          isSunk={showsMore}
          onPress={() => setShowsMore(!showsMore)}
          style={styles.more}
        >
          <Icon name="more-horizontal" />
        </Raised>
        <View style={styles.main}>
          <ButtonRow buttons={[buttonFor('weigh'), buttonFor('care')]} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  more: { width: 56, alignItems: 'center', justifyContent: 'center', borderRadius: corners.button },
  main: { flex: 1 },
});
