import { Image } from 'expo-image';
import { useApi } from '../../context/SessionContext';
import { useColours } from '../../hooks/useColours';

/** A picture from the API. A private one is asked for as the user and never reaches the disk. */
export function Picture({ path, label = '', isPrivate = false, style, ...props }) {
  const api = useApi();
  const colours = useColours();
  return (
    <Image
      source={{ uri: api.urlOf(path), headers: isPrivate ? api.authorization : undefined }}
      cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
      recyclingKey={path}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={{ backgroundColor: colours.border, ...style }}
      {...props}
    />
  );
}
