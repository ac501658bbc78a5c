import { fireEvent, render, screen } from '@testing-library/react-native';
import DateTimePicker from '../../src/device/native/DateTimePicker';
import PdfView from '../../src/device/native/PdfView';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');

describe('PdfView', () => {
  it('loads the file with certificate validation on', () => {
    render(<PdfView uri="file:///a.pdf" />);

    expect(screen.root.props).toMatchObject({
      source: { uri: 'file:///a.pdf' },
      trustAllCerts: false,
    });
  });

  it('reports the visible page', () => {
    const onPageChange = jest.fn();
    render(<PdfView uri="file:///a.pdf" onPageChange={onPageChange} />);

    fireEvent(screen.root, 'pageChanged', 2, 9);

    expect(onPageChange).toHaveBeenCalledWith(2, 9);
  });
});

describe('DateTimePicker', () => {
  it('opens at the given value, within the given range', () => {
    const value = new Date('2027-03-01T09:30:00Z');
    const minimumDate = new Date('2027-01-01T00:00:00Z');

    render(
      <DateTimePicker
        isVisible
        mode="datetime"
        value={value}
        minimumDate={minimumDate}
      />,
    );

    expect(screen.root.props).toMatchObject({
      isVisible: true,
      mode: 'datetime',
      date: value,
      minimumDate,
    });
  });
});
