import { Row } from '@components/Rows';
import { go } from '@navigation/navigate';
import type { Page } from './pageIndex';

export function PageRow({ page }: { page: Page }) {
  return (
    <Row icon={page.icon} title={page.title} subtitle={page.hint} onPress={() => go(page.route)} />
  );
}
