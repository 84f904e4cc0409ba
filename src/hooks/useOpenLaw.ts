import type { LawReference } from '../domain/law/law';
import { useStack } from './routes';

/** Opens the screen of a reference's provision, or of its document when it names none. */
export function useOpenLaw(): (law: LawReference) => void {
  const stack = useStack();
  return ({ docId, provision }) =>
    provision
      ? stack.push('Provision', { provisionId: provision.id })
      : stack.navigate('LawDocument', { docId });
}
