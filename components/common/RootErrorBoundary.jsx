import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SCREEN_MARGIN } from '../../constants/theme';
import EmptyView from './EmptyView';

function CrashView({ onRetry }) {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyView
        icon="alert-circle-outline"
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: t('tryAgain'), onPress: onRetry }}
      />
    </View>
  );
}

export default class RootErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
