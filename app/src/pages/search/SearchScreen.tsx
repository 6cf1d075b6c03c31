import { useIsFocused } from '@react-navigation/native';
import { capitalise } from '@fernhour/domain';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { ChipRow } from '@components/catalogue/ChipRow';
import { Screen } from '@components/Screen';
import { IconButton } from '@components/ui/button';
import { Chip } from '@components/ui/chip';
import { Input } from '@components/ui/input';
import { useScreenInsets } from '@hooks/useScreenInsets';
import type { ScreenProps } from '@navigation/routes';
import { TABS } from './entries';
import { Ideas } from './Ideas';
import { Results } from './Results';
import { useSearch } from './useSearch';

const LONGEST_QUERY = 100;
/** Safari refuses a page that rewrites its URL at typing speed. */
const URL_DELAY_MS = 350;

/** The query and the tab, which start from the screen's parameters and are written back to them. */
function useQuestion({ route: { params }, navigation }: ScreenProps<'Search'>) {
  const [text, setText] = useState(() => String(params?.q ?? '').slice(0, LONGEST_QUERY));
  const [tab, setTab] = useState(() => TABS.find((name) => name === params?.tab) ?? 'all');
  const focused = useIsFocused();

  useEffect(() => {
    const wanted = { q: text || undefined, tab: tab === 'all' ? undefined : tab };
    if (!focused || (wanted.q === params?.q && wanted.tab === params?.tab)) return;
    const timer = setTimeout(() => navigation.setParams(wanted), URL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, tab, params, focused, navigation]);

  return { text, setText, tab, setTab };
}

export function SearchScreen(props: ScreenProps<'Search'>) {
  const { text, setText, tab, setTab } = useQuestion(props);
  const query = useDeferredValue(text.trim());
  const index = useSearch();
  const { side } = useScreenInsets();
  const field = useRef<TextInput>(null);

  function clear() {
    setText('');
    field.current?.focus();
  }

  return (
    <Screen title="Search" leading="menu">
      <View className="pb-2" style={{ paddingHorizontal: side }}>
        <Input
          ref={field}
          hideLabel
          role="searchbox"
          label="Search"
          icon="search-outline"
          placeholder="Sessions, recipes and pages"
          autoFocus={text === ''}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={LONGEST_QUERY}
          value={text}
          onChangeText={setText}
          trailing={text !== '' && <IconButton icon="close" label="Clear search" onPress={clear} />}
        />
      </View>
      <ChipRow role="tablist" aria-label="Kind of result">
        {TABS.map((name) => (
          <Chip
            key={name}
            role="tab"
            label={capitalise(name)}
            selected={name === tab}
            onPress={() => setTab(name)}
          />
        ))}
      </ChipRow>
      {query === '' && tab === 'all' ? (
        <View className="flex-1 pt-3">
          <Ideas onPick={setText} />
        </View>
      ) : (
        <Results {...index} query={query} tab={tab} onTab={setTab} />
      )}
    </Screen>
  );
}
