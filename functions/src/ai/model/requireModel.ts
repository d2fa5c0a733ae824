import { DomainError } from '../../../../src/domain/models/errors';
import type { LanguageModel, ServerPorts } from '../../serverPorts';

export const requireModel = ({ model }: ServerPorts): LanguageModel => {
  if (!model) {
    throw new DomainError('unavailable', 'No model is configured');
  }
  return model;
};
