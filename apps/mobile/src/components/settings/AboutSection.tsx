import type { ReactNode } from 'react'
import { Icon, Row, Rows, Section, showError } from '@/components/ui'
import { useGuide } from '@/hooks/useGuide'
import { useServices, useSessionState } from '@/services/services'

export function AboutSection(): ReactNode {
  const { browser, build } = useServices()
  const { serverUrl } = useSessionState()
  const { supportUrl, version } = build
  const openGuide = useGuide('extension.md')

  return (
    <Section title="About">
      <Rows>
        <Row
          icon="monitor"
          title="Cuepin on your desktop"
          detail="Sign in to the extension for Chrome or Firefox, with the same server and email address"
          trailing={openGuide && <Icon name="external-link" size={18} />}
          onPress={openGuide}
        />
        {supportUrl ? (
          <Row
            icon="heart"
            title="Support the developer"
            trailing={<Icon name="external-link" size={18} />}
            onPress={() =>
              void browser.openPage(new URL(supportUrl, serverUrl).href).catch(showError)
            }
          />
        ) : null}
        <Row icon="info" title={`Cuepin ${version}`} detail="Free and open source" />
      </Rows>
    </Section>
  )
}
