// Weighing a round. Only the rows in view are mounted, so Next may have to scroll to its field first.
import type { FlashListRef } from '@shopify/flash-list';
import type { Href } from 'expo-router';
import { useFormikContext } from 'formik';
import flatMap from 'lodash/flatMap';
import map from 'lodash/map';
import { use, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type TextInput, View } from 'react-native';

import { saveWeighings } from '@/actions/weighings';
import type { RoundMake } from '@/db/rounds';
import { EditorForm } from '@/frames/editor/EditorForm';
import { EditorContext, finishWith } from '@/frames/editor/fieldOrder';
import { DateField } from '@/frames/editor/fields';
import { LongList } from '@/frames/list/LongList';
import { formatNearDay } from '@/lib/days';
import { dotted } from '@/lib/figures';
import type { WeightRecord } from '@/lib/model';
import { useToday } from '@/state/today';
import { spacing } from '@/theme';
import { CardPiece } from '@/ui/CardPiece';
import { RevealContext } from '@/ui/KeyboardScroll';
import { Text } from '@/ui/Text';

import { WeighRow } from './WeighRow';
import { massPathOf, readWeighings, weighedIds, type WeighValues } from './weighValues';

function Progress({ of }: { of: number }) {
  const { t } = useTranslation();
  const count = weighedIds(useFormikContext<WeighValues>().values).length;
  return (
    <Text variant="smallStrong" style={{ paddingBottom: spacing.sm }}>
      {t('rounds.weighed', { count, of })}
    </Text>
  );
}

function WeighList({ makes }: { makes: RoundMake[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const { order, submit } = use(EditorContext);
  const rows = useMemo(
    () =>
      makes.flatMap((make) =>
        make.wheels.map((wheel, index) => ({
          id: wheel.id,
          make,
          wheel,
          isFirst: index === 0,
          isLast: index === make.wheels.length - 1,
        }))
      ),
    [makes]
  );
  const list = useRef<FlashListRef<(typeof rows)[number]>>(null);
  const inputs = useRef(new Map<number, TextInput>());
  const focus = useRef({ index: 0, isWaiting: true });

  const reveal = useCallback(
    () =>
      list.current?.scrollToIndex({
        index: focus.current.index,
        viewPosition: 0.5,
        animated: false,
      }),
    []
  );
  const goTo = useCallback(
    (index: number) => {
      const input = inputs.current.get(index);
      input?.focus();
      focus.current = { index, isWaiting: !input };
      void reveal();
    },
    [reveal]
  );
  useEffect(() => {
    const removals = rows.map(({ id }, index) =>
      order.add(massPathOf(id), { isTyped: true, show: () => goTo(index) })
    );
    return () => removals.forEach((remove) => remove());
  }, [goTo, order, rows]);

  const height = useRef(0);
  const stayAboveKeyboard = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height < height.current && inputs.current.get(focus.current.index)?.isFocused())
      void reveal();
    height.current = layout.height;
  };

  const attach = (index: number, input: TextInput | null) => {
    if (!input) return void inputs.current.delete(index);
    inputs.current.set(index, input);
    if (focus.current.isWaiting && focus.current.index === index) input.focus();
  };

  return (
    <View style={{ flex: 1 }} onLayout={stayAboveKeyboard}>
      <Progress of={rows.length} />
      <LongList
        ref={list}
        data={rows}
        ListHeaderComponent={
          <RevealContext value={() => list.current?.scrollToOffset({ offset: 0 })}>
            <DateField name="at" label={t('fields.date')} />
          </RevealContext>
        }
        ListHeaderComponentStyle={{ paddingBottom: spacing.md }}
        renderItem={({ item: { id, make, wheel, ...piece }, index }) => (
          <View style={{ gap: spacing.sm }}>
            {piece.isFirst && (
              <Text variant="overline" tone="muted" heading={2}>
                {dotted(make.recipeName, formatNearDay(make.date, today))}
              </Text>
            )}
            {/* Keyed, so that the focus cannot stay in a field that is recycled for another wheel. */}
            <CardPiece key={id} {...piece}>
              <WeighRow
                wheel={wheel}
                ref={(input) => attach(index, input)}
                onFocus={() => (focus.current = { index, isWaiting: false })}
                enterKeyHint={rows[index + 1] ? 'next' : 'done'}
                onEnter={rows[index + 1] ? () => goTo(index + 1) : finishWith(submit)}
              />
            </CardPiece>
          </View>
        )}
      />
    </View>
  );
}

export function WeighForm({ makes, home }: { makes: RoundMake[]; home: Href }) {
  const [at] = useState(useToday());
  const wheelIds = map(flatMap(makes, 'wheels'), 'id');
  return (
    <EditorForm<WeighValues, WeightRecord[]>
      isList
      entity="weightRecords"
      initialValues={{ at, masses: {} }}
      read={(values) => readWeighings(values, wheelIds)}
      save={saveWeighings}
      home={home}
    >
      <WeighList makes={makes} />
    </EditorForm>
  );
}
