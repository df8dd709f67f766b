import type { FullClip } from '@cuepin/core'
import {
  CHANGE_LINK,
  oneClipHint,
  UNDO_CORRECTIONS,
  useLinkField,
  type LinkField
} from '@cuepin/features/links'
import type { ReactNode } from 'react'
import {
  Button,
  ChoiceRow,
  Rows,
  Sheet,
  showToast,
  showUndo,
  SwitchRow,
  Text,
  useAskBeforeClosing,
  type SheetProps
} from '@/components/ui'
import { useServices } from '@/services/services'
import { LinkForm } from './LinkForm'

/** Changes or removes the link of a clip that has one. */
export function LinkSheet({ clip, ...sheet }: SheetProps & { clip: FullClip }): ReactNode {
  return (
    <Sheet title={CHANGE_LINK.title} {...sheet}>
      <LinkChangeForm clip={clip} onSaved={sheet.onClose} />
    </Sheet>
  )
}

function LinkChangeForm({ clip, onSaved }: { clip: FullClip; onSaved: () => void }): ReactNode {
  const link = useLinkField(clip.id, useServices().lookUpTitle, { showToast, showUndo })
  useAskBeforeClosing(link.text !== '', link.discard)

  return (
    <>
      <LinkForm link={link} label={CHANGE_LINK.label} onSaved={onSaved}>
        <ClipsToMove link={link} clip={clip} />
        {link.hasCorrections && (
          <Rows>
            <SwitchRow
              icon="rotate-ccw"
              {...UNDO_CORRECTIONS}
              isOn={link.options.undoCorrections}
              onChange={(undoCorrections) => link.choose({ undoCorrections })}
            />
          </Rows>
        )}
      </LinkForm>
      <Button
        label={CHANGE_LINK.remove}
        variant="plainDanger"
        disabled={link.isSaving}
        onPress={() => link.remove(onSaved)}
      />
    </>
  )
}

function ClipsToMove({ link, clip }: { link: LinkField; clip: FullClip }): ReactNode {
  if (link.scopes.length <= 1) return <Text tone="quiet">{oneClipHint(clip)}</Text>

  return (
    <Rows>
      {link.scopes.map(({ scope, title, detail }) => (
        <ChoiceRow
          key={scope}
          title={title}
          detail={detail}
          isChosen={scope === link.options.scope}
          onPress={() => link.choose({ scope })}
        />
      ))}
    </Rows>
  )
}
