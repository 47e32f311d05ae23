import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RadioRow } from '@/components/common/RadioRow';
import { Sheet } from '@/components/common/Sheet';
import { useTranslation } from '@/context/LocaleProvider';
import { type Locale, LOCALES } from '@/domain/locale';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

/** Each name is in its own language, so that it is readable under any current language. */
const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', zh: '中文', ja: '日本語' };

export function LanguageRow(): ReactNode {
  const { t, locale: currentLocale } = useTranslation();
  const { locale: selectedLocale } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function selectLocale(locale: Locale | null): void {
    updateSettings({ locale });
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('profile.settings.language')}
        value={LANGUAGE_NAMES[currentLocale]}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        icon="language-outline"
        title={t('profile.settings.language')}
        onClose={closeSheet}
      >
        <View role="radiogroup" aria-label={t('profile.settings.language')}>
          <ListCard>
            {[null, ...LOCALES].map((locale) => (
              <RadioRow
                key={locale ?? 'system'}
                title={locale ? LANGUAGE_NAMES[locale] : t('profile.settings.systemLanguage')}
                isSelected={locale === selectedLocale}
                onSelect={() => selectLocale(locale)}
              />
            ))}
          </ListCard>
        </View>
        <Button preset="plain" label={t('common.cancel')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
