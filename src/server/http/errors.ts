import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { msg } from '../../contract/language/words.ts';
import { invalid, Problem, type ProblemBody } from '../../contract/problem.ts';
import { inLanguage, languageOfRequest } from '../language.ts';

function toProblem(error: FastifyError, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const megabytes = request.routeOptions.bodyLimit / 1e6;
    return new Problem(413, 'too_large', msg('The request is larger than the limit of {megabytes} MB.', { megabytes }));
  }
  if (status === 415) return new Problem(415, 'unsupported_type', msg('Send the body as application/json.'));
  if (status === 429) return new Problem(429, 'too_many_requests', msg('Too many requests. Try again in a minute.'));
  if (error.code?.includes('JSON_BODY')) return invalid('body', msg('The body is not valid JSON.'));
  if (status >= 400 && status < 500) return new Problem(status, 'bad_request', error.message);
  return new Problem(500, 'internal', msg('Something went wrong on our side. Please try again.'));
}

export function sendProblem(error: FastifyError | Problem, request: FastifyRequest, reply: FastifyReply): void {
  const problem = toProblem(error, request);
  const { status, code } = problem;
  const language = languageOfRequest(request);
  const { detail, errors } =
    language === 'en' ? { ...problem, detail: problem.message } : inLanguage(language, problem.describe);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  const body: ProblemBody = { status, code, detail, errors: errors.length > 0 ? errors : undefined };
  reply.code(status).type('application/problem+json').header('cache-control', 'no-store').send(JSON.stringify(body));
}
