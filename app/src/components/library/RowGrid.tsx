import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Grid } from '@components/catalogue/Grid';
import { useColumns } from '@components/catalogue/useColumns';
import { useWide } from '@hooks/useWide';
import { SyncIndicator } from './SyncIndicator';

const ROW_WIDTH = 380;

/** A page of the member's own rows. Where the drawer is closed, it shows the drawer's sync notice. */
export function RowGrid<Row extends { id: string }>({
  header,
  ...grid
}: Omit<ComponentProps<typeof Grid<Row>>, 'columns'>) {
  const wide = useWide();
  return (
    <Grid
      {...grid}
      columns={useColumns(ROW_WIDTH)}
      header={
        <View className="gap-1 pb-0.5">
          {!wide && <SyncIndicator />}
          {header}
        </View>
      }
    />
  );
}
