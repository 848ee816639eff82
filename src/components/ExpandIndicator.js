import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { usePalette } from '../hooks/usePalette';

export function ExpandIndicator({ isExpanded, color = 'secondaryText' }) {
  const Icon = isExpanded ? ChevronUp : ChevronDown;
  return <Icon size={18} color={usePalette()[color]} />;
}
