import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/SelectField';

const WHEELS_START_AT = '2000-01-01';

/** iOS draws its wheels inside the screen. `value` is 'YYYY-MM-DD' or ''. */
export function BirthDateField({ label, value, onChange }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function choose(_event, date) {
    onChange(date.toISOString().slice(0, 10));
  }

  function toggle() {
    // Wheels report only when turned, so the date that they open on has to count as chosen.
    if (!value) onChange(WHEELS_START_AT);
    setOpen(!isOpen);
  }

  return (
    <>
      <SelectField
        label={label}
        icon="calendar-outline"
        value={value && dayjs(value).format('LL')}
        placeholder={t('account.age.choose')}
        onPress={toggle}
      />
      {isOpen ? (
        <DateTimePicker
          mode="date"
          display="spinner"
          locale={i18n.language}
          // A birth date is no instant. In UTC, no zone's past clock changes can move it a day.
          timeZoneName="UTC"
          value={new Date(`${value || WHEELS_START_AT}T12:00:00Z`)}
          style={{ alignSelf: 'center' }}
          onValueChange={choose}
        />
      ) : null}
    </>
  );
}
