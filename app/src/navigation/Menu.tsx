import type { MouseEvent } from 'react';
import { ScrollView, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncIndicator } from '@components/library/SyncIndicator';
import { Logo } from '@components/Logo';
import { Button } from '@components/ui/button';
import { Icon } from '@components/ui/icon';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { useSubscribed } from '@hooks/useSubscribed';
import { useIsMember } from '@store/account';
import { activeEntry, MENU_ENTRIES, type MenuEntry } from './menuEntries';
import { afterClosingMenu, go, openSection, useTrail } from './navigate';
import { ROUTES } from './routes';

function Entry({ name, icons, active }: MenuEntry & { active: boolean }) {
  const open = (event: GestureResponderEvent | MouseEvent) => {
    // A browser opens a link in a new tab when a modifier key is held.
    if ('metaKey' in event && (event.metaKey || event.ctrlKey || event.shiftKey)) return;
    event.preventDefault();
    afterClosingMenu(() => openSection(name));
  };
  const anchor = { href: `/${ROUTES[name].path}`, 'aria-current': active ? 'page' : undefined };
  return (
    <Pressable
      role="link"
      {...anchor}
      accessibilityState={{ selected: active }}
      onPress={open}
      className={`min-h-11 flex-row items-center gap-3 rounded-full px-4 ${active ? 'bg-accent-tint' : 'bg-card hover:bg-raised'}`}>
      <Icon name={icons[active ? 1 : 0]} color={active ? 'accentInk' : 'muted'} />
      <Text weight="semibold" tone={active ? 'accentInk' : 'ink'} className="flex-1">
        {ROUTES[name].title}
      </Text>
    </Pressable>
  );
}

const leaveFor = (name: 'SignUp' | 'SignIn' | 'Paywall') => afterClosingMenu(() => go(name));

export function Menu() {
  const { top, bottom } = useSafeAreaInsets();
  const member = useIsMember();
  const subscribed = useSubscribed();
  const section = useTrail(({ names }) => activeEntry(names));
  return (
    <ScrollView
      role="navigation"
      aria-label="Main"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 20,
        paddingHorizontal: 16,
        paddingTop: top + 28,
        paddingBottom: bottom + 20,
      }}>
      <View className="px-2">
        <Logo />
      </View>
      <View className="grow gap-0.5">
        {MENU_ENTRIES.map((entry) => (
          <Entry key={entry.name} {...entry} active={entry.name === section} />
        ))}
      </View>
      <View className="gap-2">
        <SyncIndicator />
        {!member && <Button size="sm" label="Sign up" onPress={() => leaveFor('SignUp')} />}
        {!member && (
          <Button size="sm" variant="link" label="Sign in" onPress={() => leaveFor('SignIn')} />
        )}
        {member && !subscribed && (
          <Button
            size="sm"
            variant="tinted"
            icon="sparkles"
            label="Unlock everything"
            onPress={() => leaveFor('Paywall')}
          />
        )}
      </View>
    </ScrollView>
  );
}
