import type { Remark } from '@fernhour/domain/ingest';
import { Card } from '../ui/Card';
import { ROW_NUMBER, Rows } from './Rows';

interface Props {
  title: string;
  description: string;
  remarks: Remark[];
}

export function Remarks({ title, description, remarks }: Props) {
  if (remarks.length === 0) return null;
  return (
    <Card flush title={title} description={description}>
      <Rows headings={['Row', 'Column', 'Problem']} rows={remarks}>
        {({ row, column, message }) => (
          <>
            <td className={ROW_NUMBER}>{row}</td>
            <td className="font-semibold wrap-normal sm:w-36">{column}</td>
            <td>{message}</td>
          </>
        )}
      </Rows>
    </Card>
  );
}
