import { light } from '../../utils/palette';

/** A frame never says that it failed, so `onError` is not called here. */
export function WebView({ url, label, onLoadEnd }) {
  return (
    <iframe
      src={url}
      title={label}
      sandbox="allow-forms allow-scripts"
      onLoad={() => onLoadEnd()}
      style={{ flex: 1, width: '100%', border: 0, background: light.background }}
    />
  );
}
