import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  ApiBadRequestResponse,
  ApiOkResponse,
  ApiOperation,
  ApiPayloadTooLargeResponse,
  ApiTooManyRequestsResponse,
} from '@nestjs/swagger';

import {
  verifyRequestSchema,
  verifyResponseSchema,
  type VerifyRequest,
  type VerifyResponse,
} from './entitlements.dto.js';
import { EntitlementsService } from './entitlements.service.js';

@Controller('v1/entitlements')
export class EntitlementsController {
  constructor(private readonly entitlementsService: EntitlementsService) {}

  @Post('verify')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Verify store proofs and find their retained grants' })
  @ApiOkResponse({ description: 'The result of each proof.', standardSchema: verifyResponseSchema })
  @ApiBadRequestResponse({ description: 'The body is malformed; `message` names the cause.' })
  @ApiPayloadTooLargeResponse({ description: 'The body exceeds the size limit.' })
  @ApiTooManyRequestsResponse({ description: 'The client exceeded the rate limit.' })
  verifyProofs(
    @Body({ schema: verifyRequestSchema }) request: VerifyRequest,
  ): Promise<VerifyResponse> {
    return this.entitlementsService.verifyProofs(request);
  }
}
