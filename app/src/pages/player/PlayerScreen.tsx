import { playerKindOf, type ContentSummary } from '@fernhour/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { LightStatusBar } from '@components/LightStatusBar';
import { goBack } from '@navigation/navigate';
import { setOnScreen } from '@player/controls';
import { usePlayer } from '@player/state';
import { listenForKeys } from './keys';
import { Rest } from './Rest';
import { Summary } from './Summary';
import { VIEWS } from './views';

function Playing({ item }: { item: ContentSummary }) {
  const ending = usePlayer((state) => state.ending);
  const KindView = VIEWS[playerKindOf(item)];
  if (ending) return ending === 'rest' ? <Rest /> : <Summary item={item} />;
  return <KindView item={item} />;
}

export function PlayerScreen() {
  const item = usePlayer((state) => state.item);
  const focused = useIsFocused();
  const closed = item === null;

  useEffect(() => {
    if (!focused) return;
    setOnScreen(true);
    return () => setOnScreen(false);
  }, [focused]);

  useEffect(() => (focused ? listenForKeys() : undefined), [focused]);

  useEffect(() => {
    if (focused && closed) goBack();
  }, [focused, closed]);

  return (
    <>
      <LightStatusBar />
      {item && <Playing item={item} />}
    </>
  );
}
