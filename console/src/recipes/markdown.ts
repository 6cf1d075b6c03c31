import MarkdownIt from 'markdown-it';

const markdown = new MarkdownIt({ html: false, breaks: true });
const { rules } = markdown.renderer;

markdown.validateLink = (url) => /^https?:\/\//i.test(url);

// A picture from elsewhere would tell its host who is reading, so only its description is kept.
rules.image = (tokens, at) => markdown.utils.escapeHtml(tokens[at]?.content ?? '');

// A link must not take the editor away from unsaved work.
rules.link_open = (tokens, at, options, _env, renderer) => {
  tokens[at]?.attrSet('target', '_blank');
  tokens[at]?.attrSet('rel', 'noreferrer');
  return renderer.renderToken(tokens, at, options);
};

/** HTML that is safe to show: markup in the source stays text. */
export const renderSteps = (source: string): string => markdown.render(source);
