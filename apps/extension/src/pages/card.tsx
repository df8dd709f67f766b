import { CardPage } from '@/components/card/CardPage'
import { renderPage } from './renderPage'

renderPage(<CardPage />)
