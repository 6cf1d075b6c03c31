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
      <View className="flex-row items-center gap-3">
        <Heading className="flex-1">{title}</Heading>
        {link && (
          <Button
            size="sm"
            variant="link"
            className="-my-2.5 -mr-2 px-2"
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
