import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../theme/ThemeProvider.js';

const Icon = ({ name, tone = 'heading', size = 22 }) => {
  const colors = useTheme();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
};

export default Icon;
