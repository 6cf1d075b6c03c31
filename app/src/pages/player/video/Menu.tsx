import { useEffect, useState, type ComponentType } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, IconButton, type ButtonProps } from '@components/ui/button';
import { Overlay } from '@components/ui/overlay';
import { Heading } from '@components/ui/text';
import { holdControls } from './useFading';

interface MenuProps extends Pick<ButtonProps, 'label' | 'icon' | 'aria-label'> {
  title: string;
  Choices: ComponentType<{ onChosen: () => void }>;
}

/** A button that opens a dark panel of choices over the video. */
export function Menu({ title, Choices, ...button }: MenuProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  useEffect(() => (open ? holdControls() : undefined), [open]);
  return (
    <>
      <Button
        size="sm"
        variant="nightPlain"
        className="px-3"
        onPress={() => setOpen(true)}
        {...button}
      />
      <Overlay align="center" open={open} title={title} onClose={close}>
        <View className="max-h-full w-full max-w-sm rounded-2xl border border-on-night/15 bg-night p-2">
          <View className="flex-row items-center pl-3">
            <Heading tone="onNight" className="flex-1">
              {title}
            </Heading>
            <IconButton icon="close" label="Close" variant="nightPlain" onPress={close} />
          </View>
          <ScrollView>
            <Choices onChosen={close} />
          </ScrollView>
        </View>
      </Overlay>
    </>
  );
}
