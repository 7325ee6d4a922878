import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';

/** A row that unfolds its children under it. */
export function Fold({ children, ...row }) {
  const [isOpen, setOpen] = useState(false);
  const chevron = <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" size={18} />;
  return (
    <View className="gap-2">
      <Row aria-expanded={isOpen} trailing={chevron} onPress={() => setOpen(!isOpen)} {...row} />
      {isOpen && children}
    </View>
  );
}
