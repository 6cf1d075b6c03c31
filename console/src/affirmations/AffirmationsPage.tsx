import { countOf } from '@fernhour/domain';
import type { AffirmationRow } from '@fernhour/domain/editor';
import { useQuery } from '@tanstack/react-query';
import { useNavigate, useParams, useSearchParams } from 'react-router';
import { rowsQuery } from '../api/records';
import { formatDate, today } from '../dates';
import { Button, IconButton, LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { DayDialog } from './DayDialog';
import { MonthGrid } from './MonthGrid';
import { daysOf, isCalendarDate, monthOf, monthPath, shiftMonth, type Month } from './months';
import { YearStrip } from './YearStrip';

function Calendar({ affirmations }: { affirmations: AffirmationRow[] }) {
  const navigate = useNavigate();
  const { date = '' } = useParams();
  const [params] = useSearchParams();
  const month = monthOf([date, `${params.get('month')}-01`].find(isCalendarDate) ?? today());

  const byDate = new Map(affirmations.map((row) => [row.date, row]));
  const ahead = daysOf(month).filter((day) => day >= today());
  const gaps = ahead.filter((day) => !byDate.has(day)).length;
  const standing = gaps ? `${countOf(gaps, 'day')} still to write` : 'Every day ahead is written';
  const turnTo = (next: Month) => navigate(monthPath(next), { preventScrollReset: true });

  return (
    <>
      <YearStrip month={month} isWritten={(day) => byDate.has(day)} />
      <Card
        title={formatDate(month, 'MMMM yyyy')}
        description={ahead.length ? standing : 'This month is over'}
        actions={
          <div className="flex gap-1">
            <IconButton
              label="Previous month"
              icon="chevronBack"
              onPress={() => turnTo(shiftMonth(month, -1))}
            />
            <Button onPress={() => turnTo(monthOf(today()))}>Today</Button>
            <IconButton
              label="Next month"
              icon="chevronForward"
              onPress={() => turnTo(shiftMonth(month, 1))}
            />
          </div>
        }>
        <MonthGrid month={month} textOn={(day) => byDate.get(day)?.text} />
      </Card>
      {isCalendarDate(date) && <DayDialog key={date} {...{ date, byDate }} />}
    </>
  );
}

export function AffirmationsPage() {
  const query = useQuery(rowsQuery('affirmation'));
  return (
    <Page
      title="Affirmations"
      description="One opens each member’s day. An empty day repeats an earlier one."
      actions={
        <LinkButton to="/import?kind=affirmations" icon="cloudUpload">
          Import
        </LinkButton>
      }>
      <Loaded query={query}>{(affirmations) => <Calendar affirmations={affirmations} />}</Loaded>
    </Page>
  );
}
