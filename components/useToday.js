import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { dayNumber, millisToMidnight, now } from '../corpus/daily.js';

// The clock or the time zone may be changed while the app is open.
const LONGEST_WAIT_MS = 60_000;

/** Today's day number, which changes at local midnight and is checked again on return to the foreground. */
export const useToday = () => {
  const [day, setDay] = useState(() => dayNumber(now()));
  useEffect(() => {
    let timer;
    const check = () => {
      clearTimeout(timer);
      setDay(dayNumber(now()));
      timer = setTimeout(check, Math.min(millisToMidnight(now()), LONGEST_WAIT_MS));
    };
    timer = setTimeout(check);
    const subscription = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
  return day;
};
