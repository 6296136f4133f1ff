import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToastOutlet } from '@/components/ui/toast';
import { colorTokens, gradients, shadows } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useOpenWorkshop } from '@/hooks/use-open-workshop';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useTabScreenInsets } from '@/hooks/use-tab-screen-insets';

import { NavigationBarButton } from './navigation-bar-button';

// Hunt and Workshop are full-screen routes, so they are never the active tab.
const DESTINATIONS = [
  { routeName: 'hunt', href: '/hunt', labelKey: 'common.hunt', icon: 'scan' },
  { routeName: 'gallery', href: '/gallery', labelKey: 'common.gallery', icon: 'grid' },
  { routeName: 'index', href: '/', labelKey: 'common.home', icon: 'home' },
  { routeName: 'workshop', href: '/workshop', labelKey: 'common.workshop', icon: 'hammer' },
  { routeName: 'studio', href: '/studio', labelKey: 'common.studio', icon: 'easel' },
] as const;

interface MainNavigationBarProps {
  activeRouteName: string;
}

export function MainNavigationBar({ activeRouteName }: MainNavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const { navigationBarOffset, bottom } = useTabScreenInsets();
  const openWorkshop = useOpenWorkshop();
  const { sidePadding } = useScreenLayout();

  return (
    <>
      <LinearGradient
        colors={gradients.pageFade}
        locations={[0, 0.5]}
        style={[styles.fade, { height: navigationBarOffset + sizes.navigationBar }]}
      />
      <ToastOutlet style={[styles.toastOutlet, sidePadding, { bottom }]} />
      <View role="navigation" style={[styles.bar, { bottom: navigationBarOffset }]}>
        {DESTINATIONS.map(({ routeName, href, labelKey, icon }) => (
          <NavigationBarButton
            key={routeName}
            label={t(labelKey)}
            icon={`${icon}-outline`}
            activeIcon={icon}
            isActive={routeName === activeRouteName}
            onPress={() => (routeName === 'workshop' ? openWorkshop() : router.navigate(href))}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Hides the content that scrolls below the bar.
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  toastOutlet: { position: 'absolute', left: 0, right: 0 },
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    width: '92%',
    maxWidth: 480,
    minHeight: sizes.navigationBar,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colorTokens.border,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.card,
    boxShadow: shadows.floating,
  },
});
