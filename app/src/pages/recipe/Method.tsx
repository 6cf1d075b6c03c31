import { memo } from 'react';
import { Linking, Platform, Text as Span, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { Heading, Text, type TextProps } from '@components/ui/text';
import { markdown } from './markdown';

const LAYOUT = {
  body: { gap: 16 },
  ordered_list: { gap: 16 },
  bullet_list: { gap: 8 },
  blockquote: { paddingLeft: 16 },
  tr: { flexDirection: 'row', gap: 12 },
  th: { flex: 1 },
  td: { flex: 1 },
} as const;

const linkTo = (href: string): object =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => Linking.openURL(href) };

const listItem: RenderFunction = (node, children, [list]) => (
  <View key={node.key} className="flex-row gap-3">
    {list?.type === 'ordered_list' ? (
      <View className="-mt-0.5 min-h-7 min-w-7 items-center justify-center self-start rounded-full bg-accent-tint">
        <Text size="sm" weight="bold" tone="accentInk">
          {Number(list.attributes.start ?? 1) + node.index}
        </Text>
      </View>
    ) : (
      <View className="mt-2.5 size-1.5 rounded-full bg-accent" />
    )}
    <View className="flex-1 gap-2">{children}</View>
  </View>
);

function rulesAt(size: TextProps['size']): RenderRules {
  const verbatim: RenderFunction = (node) => (
    <Text key={node.key} size={size}>
      {node.content.trimEnd()}
    </Text>
  );
  return {
    textgroup: (node, children, [parent]) =>
      parent?.type.startsWith('heading') ? (
        <Heading key={node.key} level={3}>
          {children}
        </Heading>
      ) : (
        <Text key={node.key} size={size}>
          {children}
        </Text>
      ),
    text: (node) => <Span key={node.key}>{node.content}</Span>,
    strong: (node, children) => (
      <Span key={node.key} className="font-heavy">
        {children}
      </Span>
    ),
    link: (node, children) => (
      <Span
        key={node.key}
        role="link"
        className="text-accent-ink underline"
        {...linkTo(node.attributes.href)}>
        {children}
      </Span>
    ),
    list_item: listItem,
    code_inline: verbatim,
    code_block: verbatim,
    fence: verbatim,
  };
}

/** A recipe's markdown, in the app's own type and colours. */
export const Method = memo(function Method({
  source,
  size,
}: {
  source: string;
  size?: TextProps['size'];
}) {
  return (
    <Markdown markdownit={markdown} rules={rulesAt(size)} style={LAYOUT} mergeStyle={false}>
      {source}
    </Markdown>
  );
});
