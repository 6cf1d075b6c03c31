import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './ui/button';
import { Heading } from './ui/text';

interface SectionProps {
  title: string;
  link?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, link, children }: SectionProps) {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <Heading className="shrink">{title}</Heading>
        {link && (
          <Button
            size="sm"
            variant="link"
            className="-mx-2 -my-2.5 px-2"
            label={link.label}
            aria-label={`${link.label}: ${title}`}
            onPress={() => link.onPress()}
          />
        )}
      </View>
      {children}
    </View>
  );
}
