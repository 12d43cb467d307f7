import type { Analytics } from '@quotation/domain/api';
import { showDate } from '@quotation/domain/calendar';
import { showMoney } from '@quotation/domain/money';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loading } from '@/components/ui/EmptyState';
import { LabelledFact } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { HStack } from '@/components/ui/Stacks';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';
import { valueAxis } from '@/services/chartAxis';

const PLOT_HEIGHT = 160;
const SECTIONS = 4;

/** Give it a range in which something was earned. */
export function RevenueCard({ days, currency }: { days: Analytics['revenueByDay']; currency: string }): ReactElement {
  const [width, setWidth] = useState(0);
  const [listed, setListed] = useState(false);
  // Unlike React.lazy, a query can try again after a failed download.
  const chart = useQuery({ queryKey: ['chart'], queryFn: () => import('./RevenueLine'), staleTime: Infinity });
  const best = days.reduce((most, day) => (day.revenue > most.revenue ? day : most));
  const [from, to] = [days[0], days[days.length - 1]].map((day) => day && showDate(day.date));
  const summary = `Revenue by day, ${from} to ${to}. The best day was ${showDate(best.date)}, with ${showMoney(best.revenue, currency)}.`;
  return (
    <Card gap={space.sm}>
      {chart.isError ? (
        <Notice message="The chart could not be loaded">
          <Button compact kind="outline" title="Try again" onPress={() => void chart.refetch()} />
        </Notice>
      ) : (
        <View
          accessible
          role="img"
          aria-label={summary}
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {chart.data && width > 0 ? (
            <chart.data.RevenueLine
              values={days.map(({ revenue }) => revenue)}
              axis={valueAxis(best.revenue, SECTIONS, currency)}
              width={width}
              height={PLOT_HEIGHT}
            />
          ) : (
            <Loading />
          )}
        </View>
      )}
      <HStack justify="space-between" style={styles.dates}>
        <Txt variant="meta">{from}</Txt>
        <Txt variant="meta">{to}</Txt>
      </HStack>
      <Button kind="link" title={listed ? 'Hide the figures' : 'Show the figures'} onPress={() => setListed(!listed)} />
      {listed &&
        days
          .filter(({ revenue }) => revenue > 0)
          .map(({ date, revenue }) => <LabelledFact key={date} label={showDate(date)} value={showMoney(revenue, currency)} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 26, overflow: 'hidden' },
  dates: { paddingLeft: 46, marginTop: -space.sm },
});
