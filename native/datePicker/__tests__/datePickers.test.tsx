import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, create } from 'react-test-renderer';
import { parseLocalTime } from '../../../test/builders';
import { logError } from '../../logError';
import { AndroidDatePicker } from '../AndroidDatePicker';
import { IosDatePicker } from '../IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
jest.mock('@/design/Button', () => ({ Button: 'Button' }));
jest.mock('@/design/Sheet', () => ({ Sheet: 'Sheet' }));
jest.mock('../../logError');

const NOW = parseLocalTime('2027-01-07 12:00');

let props;
let renderer;
beforeEach(() => jest.clearAllMocks());
afterEach(() => act(() => renderer.unmount()));

function renderPicker(Picker, mode) {
  props = {
    title: 'Date',
    mode,
    value: NOW,
    maximum: NOW,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  act(() => {
    renderer = create(<Picker {...props} />);
  });
}

const selectTime = (picker, time) =>
  act(() => picker.onValueChange({}, new Date(parseLocalTime(time))));

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test.each(['date', 'time'])('mode "%s" confirms after one dialog', (mode) => {
    renderPicker(AndroidDatePicker, mode);
    selectTime(getDialog(), '2027-01-07 09:30');
    expect(getDialog().mode).toBe(mode);
    expect(props.onConfirm.mock.calls).toEqual([[parseLocalTime('2027-01-07 09:30')]]);
  });

  test('mode "datetime" opens the time dialog on the selected date', () => {
    renderPicker(AndroidDatePicker, 'datetime');
    selectTime(getDialog(), '2027-01-04 12:00');
    expect(getDialog()).toMatchObject({
      mode: 'time',
      value: new Date(parseLocalTime('2027-01-04 12:00')),
    });
  });

  test('a time after the maximum is confirmed as the maximum', () => {
    renderPicker(AndroidDatePicker, 'datetime');
    selectTime(getDialog(), '2027-01-07 12:00');
    selectTime(getDialog(), '2027-01-07 23:00');
    expect(props.onConfirm.mock.calls).toEqual([[NOW]]);
  });

  test('dismissing the time dialog discards the selected date', () => {
    renderPicker(AndroidDatePicker, 'datetime');
    selectTime(getDialog(), '2027-01-04 12:00');
    getDialog().onDismiss();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test('new props do not reopen the dialog', () => {
    renderPicker(AndroidDatePicker, 'date');
    act(() =>
      renderer.update(<AndroidDatePicker {...props} maximum={NOW + 1} onCancel={jest.fn()} />),
    );
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('a dialog that fails to open is logged and cancels', () => {
    const error = new Error('no current activity');
    renderPicker(AndroidDatePicker, 'date');
    getDialog().onError(error);
    expect(logError).toHaveBeenCalledWith(error);
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  const getProps = (type) => renderer.root.findByType(type).props;
  const pressButton = (label) => act(() => renderer.root.findByProps({ label }).props.onPress());

  beforeEach(() => {
    renderPicker(IosDatePicker, 'datetime');
    selectTime(getProps('DateTimePicker'), '2027-01-04 08:15');
  });

  test('Done confirms the selection once the sheet is hidden', () => {
    pressButton('Done');
    expect(props.onConfirm).not.toHaveBeenCalled();
    getProps('Sheet').onHidden();
    expect(props.onConfirm.mock.calls).toEqual([[parseLocalTime('2027-01-04 08:15')]]);
  });

  test('Cancel discards the selection', () => {
    pressButton('Cancel');
    getProps('Sheet').onHidden();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test('a tap on the backdrop after Done still confirms', () => {
    pressButton('Done');
    act(() => getProps('Sheet').onRequestClose());
    getProps('Sheet').onHidden();
    expect(props.onConfirm).toHaveBeenCalledTimes(1);
  });
});
