import { Screen, ScrollBody } from '@components/Screen';
import { StateView } from '@components/StateView';
import { Button } from '@components/ui/button';
import { returnHome } from '@navigation/navigate';

export function NotFoundScreen() {
  return (
    <Screen title="Page not found" leading="menu">
      <ScrollBody>
        <StateView
          icon="compass-outline"
          title="This path leads nowhere"
          message="The link may be mistyped or out of date.">
          <Button label="Go to Home" onPress={returnHome} />
        </StateView>
      </ScrollBody>
    </Screen>
  );
}
