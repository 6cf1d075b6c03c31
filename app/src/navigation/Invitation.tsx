import { Screen, ScrollBody } from '@components/Screen';
import { StateView } from '@components/StateView';
import { Button } from '@components/ui/button';
import { menuEntry } from './menuEntries';
import { go } from './navigate';
import { ROUTES, type RouteName } from './routes';

/** What a visitor sees in place of a members-only screen. */
export function Invitation({ name, message }: { name: RouteName; message: string }) {
  const entry = menuEntry(name);
  return (
    <Screen title={ROUTES[name].title} leading={entry ? 'menu' : 'back'}>
      <ScrollBody>
        <StateView
          icon={entry?.icons[0] ?? 'person-outline'}
          title="Make Fernhour yours"
          message={message}>
          <Button label="Create a free account" onPress={() => go('SignUp')} />
          <Button variant="link" label="I already have one" onPress={() => go('SignIn')} />
        </StateView>
      </ScrollBody>
    </Screen>
  );
}
