import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '../../components/TextField';

const PARTS = [
  { name: 'year', digits: 4, autoComplete: 'birthdate-year' },
  { name: 'month', digits: 2, autoComplete: 'birthdate-month' },
  { name: 'day', digits: 2, autoComplete: 'birthdate-day' },
];

function dateOf(typed) {
  if (PARTS.some(({ name }) => typed[name].trim() === '')) return '';
  return PARTS.map(({ name, digits }) => typed[name].trim().padStart(digits, '0')).join('-');
}

/** Typed, because Android's picker is a window of its own, which capture blocking leaves out. */
export function BirthDateField({ onChange }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ year: '', month: '', day: '' });

  function edit(change) {
    const next = { ...typed, ...change };
    setTyped(next);
    onChange(dateOf(next));
  }

  return (
    <View className="flex-row gap-2">
      {PARTS.map(({ name, digits, autoComplete }) => (
        <TextField
          key={name}
          label={t(`account.age.parts.${name}`)}
          inputMode="numeric"
          autoComplete={autoComplete}
          className={digits === 4 ? 'flex-[3]' : 'flex-[2]'}
          value={typed[name]}
          onChangeText={(text) => edit({ [name]: text })}
        />
      ))}
    </View>
  );
}
