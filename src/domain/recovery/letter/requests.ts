import {
  getDeadlineTiming,
  selectAgreement,
  writeCitation,
  writeDateField,
  writeDeadlineCitation,
  writeExemptionCitation,
  writeField,
  writeProgrammeField,
  type LetterContext,
} from './context';
import type { LetterKind } from './fields';
import { joinSentences, writeCount } from './french';

/** The parts that differ between the kinds of letter. */
interface LetterRequest {
  subject: string;
  opening: string[];
  conclusion: string;
}

function writeEnrolment(context: LetterContext): string {
  return `au ${writeProgrammeField(context, 'programme')} pour l’année académique ${writeField(context.fields, 'academicYear')}`;
}

function writeDerogation(context: LetterContext): LetterRequest {
  const { fields, ruleSet } = context;
  const awareness = selectAgreement(fields, {
    feminine: 'Je suis consciente',
    masculine: 'Je suis conscient',
    neutral: 'J’ai conscience',
  });
  return {
    subject: `demande de dérogation pour l’année académique ${writeField(fields, 'academicYear')}`,
    opening: [
      joinSentences(
        `Je sollicite, à titre dérogatoire, l’autorisation de m’inscrire ${writeEnrolment(context)}.`,
        `${awareness} que l’inscription d’une personne non finançable relève de votre appréciation${writeExemptionCitation(ruleSet, 'derogation')}.`,
      ),
      getDeadlineTiming(context, 'enrolment') === 'late'
        ? `La date limite des demandes d’inscription étant passée, je vous demande également d’autoriser, à titre exceptionnel, mon inscription tardive${writeDeadlineCitation(ruleSet, 'late_enrolment')}.`
        : '',
    ],
    conclusion:
      'Je vous remercie de l’attention que vous porterez à ma demande et me tiens à votre disposition pour un entretien.',
  };
}

function writeInternalAppeal(context: LetterContext): LetterRequest {
  const { fields, ruleSet } = context;
  const decisionDate = writeDateField(fields, 'decisionDate');
  const citation = writeCitation(ruleSet, ruleSet.internalAppeal);
  const isContested = fields.contestsStatus === 'yes';
  const enrolment = selectAgreement(fields, {
    feminine: 'd’être admise à m’inscrire',
    masculine: 'd’être admis à m’inscrire',
    neutral: 'de pouvoir m’inscrire',
  });
  return {
    subject: `recours interne contre le refus d’inscription du ${decisionDate}`,
    opening: [
      `J’introduis un recours interne contre la décision du ${decisionDate} refusant mon inscription ${writeEnrolment(context)}, et vous demande de la revoir${isContested ? '' : citation}.`,
      isContested
        ? `Je conteste formellement ma non-finançabilité. Je demande que ce recours soit préalablement examiné par le Commissaire ou le Délégué du Gouvernement auprès de votre établissement, afin qu’il rende son avis${citation}.`
        : '',
    ],
    conclusion: `Dans l’espoir ${enrolment}, je vous prie de bien vouloir accuser réception de ce recours et de me notifier votre décision motivée.`,
  };
}

function writeFormalNotice(context: LetterContext): LetterRequest {
  const { fields, ruleSet } = context;
  const appealSentDate = writeDateField(fields, 'appealSentDate');
  const { responseDays, formalNoticeDays } = ruleSet.internalAppeal;
  return {
    subject: `mise en demeure de statuer sur mon recours interne du ${appealSentDate}`,
    opening: [
      `Par la présente, je mets votre établissement en demeure de me notifier sa décision sur le recours interne que j’ai introduit le ${appealSentDate}.`,
      joinSentences(
        `Ce recours vise la décision du ${writeDateField(fields, 'decisionDate')} refusant mon inscription ${writeEnrolment(context)}.`,
        fields.isUnanswered === 'yes' && 'À ce jour, aucune décision ne m’a été notifiée à son sujet.',
      ),
      joinSentences(
        `Lorsqu’aucune décision n’a été notifiée ${writeCount(responseDays, 'jour', 'jours')} après l’introduction du recours, l’établissement dispose, à dater de la mise en demeure, d’un délai de ${writeCount(formalNoticeDays, 'jour', 'jours')} pour la notifier.`,
        `À défaut, sa décision est réputée positive${writeCitation(ruleSet, ruleSet.internalAppeal)}.`,
      ),
    ],
    conclusion: 'Je vous prie de bien vouloir accuser réception de la présente.',
  };
}

interface ChangeRequest {
  subject: string;
  request: string;
  citation: string;
}

/** Until the `programme_change` deadline, the change is not a reorientation, and the letter must not call it one. */
function describeNewProgramme(context: LetterContext): ChangeRequest {
  const newProgramme = writeProgrammeField(context, 'newProgramme');
  if (getDeadlineTiming(context, 'programme_change') === 'in_time') {
    return {
      subject: 'demande de modification d’inscription',
      request: `je demande à poursuivre l’année dans le ${newProgramme}`,
      // The article applies only once ordinary enrolment has closed.
      citation:
        getDeadlineTiming(context, 'enrolment') === 'late'
          ? writeDeadlineCitation(context.ruleSet, 'programme_change')
          : '',
    };
  }
  return {
    subject: 'demande de réorientation',
    request: `je sollicite l’accord du jury pour poursuivre l’année dans le ${newProgramme}`,
    citation: writeExemptionCitation(context.ruleSet, 'mid_year_reorientation'),
  };
}

function describeChange(context: LetterContext): ChangeRequest {
  switch (context.fields.changeKind) {
    case 'reorient':
      return describeNewProgramme(context);
    case 'lighten_term':
      return {
        subject: 'allègement du programme du deuxième quadrimestre',
        request:
          'je souhaite alléger mon programme du deuxième quadrimestre et en établir le contenu en concertation avec le jury',
        citation: writeExemptionCitation(context.ruleSet, 'second_term_reduction'),
      };
    default:
      return {
        subject: 'demande d’allègement de programme',
        request: 'je sollicite, à titre exceptionnel, un allègement de mon programme annuel',
        citation: writeExemptionCitation(context.ruleSet, 'reduced_load'),
      };
  }
}

function writeProgrammeChange(context: LetterContext): LetterRequest {
  const { subject, request, citation } = describeChange(context);
  const status = selectAgreement(context.fields, {
    feminine: 'Inscrite',
    masculine: 'Inscrit',
    neutral: 'Dans le cadre de mon inscription',
  });
  return {
    subject,
    opening: [`${status} ${writeEnrolment(context)}, ${request}${citation}.`],
    conclusion:
      'Je vous remercie de l’attention que vous porterez à ma demande et me tiens à votre disposition pour en discuter.',
  };
}

export const REQUEST_WRITERS: Record<LetterKind, (context: LetterContext) => LetterRequest> = {
  derogation: writeDerogation,
  internal_appeal: writeInternalAppeal,
  formal_notice: writeFormalNotice,
  programme_change: writeProgrammeChange,
};
