import { t } from 'i18next';

/** Choices for `values`, each labelled by the text `<group>.<value>`. */
export const translatedOptions = (values, group) =>
  values.map((value) => ({ value, label: t(`${group}.${value}`) }));

/** Choices among texts that people wrote, which are their own labels. */
export const plainOptions = (values) => values.map((value) => ({ value, label: value }));

/** The same choices, after one that filters nothing out. */
export const withAll = (options) => [{ value: null, label: t('common.all') }, ...options];
