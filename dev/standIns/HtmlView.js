import {useEffect, useRef} from 'react';

const FRAME_STYLE = {flex: 1, minHeight: 0, width: '100%', border: 0};

export function HtmlView({html, title, onLinkPress}) {
  const onLinkPressRef = useRef(onLinkPress);
  useEffect(() => {
    onLinkPressRef.current = onLinkPress;
  });

  function interceptLinks({target: frame}) {
    frame.contentDocument.addEventListener('click', (event) => {
      const href = event.target.closest('a')?.getAttribute('href');
      if (!href) {
        return;
      }
      event.preventDefault();
      if (href.startsWith('#')) {
        frame.contentWindow.location.replace(`about:srcdoc${href}`);
      } else {
        onLinkPressRef.current(href);
      }
    });
  }

  // The document's own Content-Security-Policy disables its scripts.
  return <iframe key={html} title={title} srcDoc={html} onLoad={interceptLinks} style={FRAME_STYLE} />;
}
