import { find, registerCustomProtocol } from 'linkifyjs';
import { SERVER_ORIGIN } from '@/lib/api/origin';

const APP_SCHEME = 'upr';
const OWN_PAGE = /^\/*(professors|courses)\/([\w-]{1,64})\/?([?#].*)?$/;
const OPENABLE = /^(https?|mailto):/i;

registerCustomProtocol(APP_SCHEME);

function ownPageOf(href) {
  const prefix = [`${SERVER_ORIGIN}/`, `${APP_SCHEME}://`].find((start) =>
    href.startsWith(start)
  );
  const match = prefix && OWN_PAGE.exec(href.slice(prefix.length));
  return match ? { kind: match[1], id: match[2] } : null;
}

/** Cuts text into `{ text, href?, page? }`. `page` is a professor or course of ours. */
function splitLinks(text) {
  const parts = [];
  let done = 0;
  for (const { start, end, href } of find(text, { defaultProtocol: 'https' })) {
    const page = ownPageOf(href);
    if (!page && !OPENABLE.test(href)) continue;
    parts.push(
      { text: text.slice(done, start) },
      {
        text: text.slice(start, end),
        href: page ? `/${page.kind}/${page.id}` : href,
        page,
      }
    );
    done = end;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}

/** The first link of ours becomes the `page` of a card, and leaves the text's `parts` if it opens or ends them. */
export function readLinks(text) {
  const parts = splitLinks(text);
  const card = parts.find(({ page }) => page);
  if (!card) return { page: null, parts };
  const isInside = card !== parts[0] && card !== parts.at(-1);
  if (isInside) return { page: card.page, parts };
  const rest = parts.map((part) => (part === card ? '' : part.text)).join('');
  return { page: card.page, parts: splitLinks(rest.trim()) };
}
