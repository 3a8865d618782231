import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '../../components/auth/auth-page';
import { CodeStep } from '../../components/auth/code-step';
import { PhoneStep } from '../../components/auth/phone-step';
import { SampleAccounts } from '../../components/auth/sample-accounts';
import { Notice } from '../../components/ui/notice';
import { useFormat } from '../../i18n/format';
import { useServerConfigQuery } from '../../store/account/endpoints';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: config } = useServerConfigQuery();
  const [{ phone, codeSent }, setStep] = useState({ phone: '', codeSent: false });

  const trialNotice = !!config?.trialCode && (
    <Notice
      tone="primary"
      icon={FlaskConical}
      text={t('account.signIn.trial', { code: config.trialCode })}
    />
  );

  return codeSent ? (
    <AuthPage
      title={t('account.signIn.codeTitle')}
      lead={t('account.signIn.codeLead', { phone: format.phone(phone) })}
    >
      <CodeStep phone={phone} onChangeNumber={() => setStep({ phone, codeSent: false })} />
      {trialNotice}
    </AuthPage>
  ) : (
    <AuthPage title={t('common.appName')} lead={t('account.signIn.lead')}>
      <PhoneStep
        initialPhone={phone}
        onCodeSent={(sentTo) => setStep({ phone: sentTo, codeSent: true })}
      />
      {trialNotice}
      {!!config?.trialCode && (
        <SampleAccounts accounts={config.sampleAccounts} code={config.trialCode} />
      )}
    </AuthPage>
  );
}
