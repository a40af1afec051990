import { ExpoRoot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from '@/design/ThemeProvider';
import { RuntimeContext } from '@/diary/hooks';
import type { DiaryRuntime } from '@/diary/runtime';
import { DatePickerContext } from '@/features/shared/dateFields';
import type { DatePicker } from '@/services/datePicker';

const routes = require.context('./app', true, /\.tsx$/);

interface AppProps {
  readonly runtime: DiaryRuntime;
  readonly DatePicker: DatePicker;
}

export function App(props: AppProps) {
  return (
    <GestureHandlerRootView>
      <RuntimeContext value={props.runtime}>
        <DatePickerContext value={props.DatePicker}>
          <ThemeProvider>
            <ExpoRoot context={routes} />
          </ThemeProvider>
        </DatePickerContext>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
