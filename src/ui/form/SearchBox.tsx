// Reports what is typed after a short pause. The first key is reported at once.
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { Touch } from '../Touch';
import { TextBox } from './TextBox';

const PAUSE_MS = 120;

interface Props {
  initial?: string;
  placeholder?: string;
  /** Must keep its identity between renders. */
  onSearch(text: string): void;
}

export function SearchBox({ initial = '', placeholder, onSearch }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const report = useMemo(() => debounce(onSearch, PAUSE_MS, { leading: true }), [onSearch]);
  useEffect(() => () => report.cancel(), [report]);

  const change = (next: string) => {
    setText(next);
    report(next);
  };
  return (
    <View style={styles.search}>
      <TextBox
        aria-label={t('common.search')}
        placeholder={placeholder ?? t('common.search')}
        value={text}
        onChangeText={change}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="search" tone="muted" />}
        trailing={
          text !== '' && (
            <Touch aria-label={t('common.clear')} onPress={() => change('')} style={styles.clear}>
              <Icon name="x" tone="muted" />
            </Touch>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexShrink: 1, minWidth: 120 },
  clear: { alignItems: 'center', marginRight: -spacing.md },
});
