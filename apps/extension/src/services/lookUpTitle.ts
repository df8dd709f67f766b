import { createTitleLookUp } from '@cuepin/backend-client'

export const lookUpTitle = createTitleLookUp()
