import {useState} from 'react';
import {View} from 'react-native';

/** The layout width of a phone's WebView for a page with no viewport tag. */
const DEFAULT_LAYOUT_WIDTH = 980;

/** Returns null for `width=device-width`. */
function getLayoutWidth(frameDocument) {
  const viewport = frameDocument.querySelector('meta[name="viewport"]');
  if (!viewport) {
    return DEFAULT_LAYOUT_WIDTH;
  }
  return Number(viewport.content.match(/\bwidth\s*=\s*([\d.]+)/)?.[1]) || null;
}

function getFrameStyle({width, height}, layoutWidth) {
  const scale = layoutWidth && width > 0 ? width / layoutWidth : 1;
  return {width: width / scale, height: height / scale, scale};
}

export function createHtmlView(getDisplayUri) {
  return function HtmlView({path, accessibilityLabel, style, onError}) {
    const [size, setSize] = useState({width: 0, height: 0});
    const [layoutWidth, setLayoutWidth] = useState(null);

    function handleLoad({target: {contentDocument}}) {
      if (contentDocument?.contentType !== 'text/html') {
        onError?.(new Error(`${path} is not a readable HTML file`));
        return;
      }
      contentDocument.addEventListener('click', event =>
        event.preventDefault(),
      );
      contentDocument.documentElement.style.scrollbarWidth = 'none';
      setLayoutWidth(getLayoutWidth(contentDocument));
    }

    return (
      <View style={style} onLayout={event => setSize(event.nativeEvent.layout)}>
        <div className="document-view">
          <iframe
            key={path}
            title={accessibilityLabel}
            src={getDisplayUri(path)}
            sandbox="allow-same-origin"
            style={getFrameStyle(size, layoutWidth)}
            onLoad={handleLoad}
          />
        </div>
      </View>
    );
  };
}
