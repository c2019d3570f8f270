import { t } from '@lingui/core/macro';
import { LANGUAGES } from '@private-driver/core/language';
import { useDispatch, useSelector } from 'react-redux';
import { languageChosen, selectLanguage } from '../../store/language';
import { Pills } from '../ui/Pills';

const OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name }));

/** Each language is named in itself, for someone who cannot read the one in use. */
export function LanguageChoice() {
  const dispatch = useDispatch();
  return (
    <Pills
      label={t`Language`}
      options={OPTIONS}
      value={useSelector(selectLanguage)}
      onChange={(language) => dispatch(languageChosen(language))}
    />
  );
}
