import type {
  OpenAPIClient,
  Parameters,
  UnknownParamsObject,
  OperationResponse,
  AxiosRequestConfig,
} from 'openapi-client-axios';
declare namespace Components {
    namespace Schemas {
        export interface ErrorBody {
            code: "invalidRequest" | "routeNotFound" | "bodyTooLarge" | "internalError" | "sessionRequired" | "signInCodeInvalid" | "tooManySignInCodes" | "mailUnavailable" | "boardNotFound" | "memberNotFound" | "creatorRoleRequired" | "inviteNotFound" | "alreadyMember" | "boardFull" | "boardLimitReached" | "tooManyInviteLookups" | "scoreNotRecognized" | "scoreAlreadyPosted" | "messageNotFound" | "tooManyMessages";
            message: string;
        }
        export type ProfileColor = "#FFD3CE" | "#FFDDB8" | "#FFEFA8" | "#DDF2B0" | "#BFEBC8" | "#B8EEE4" | "#BFE5FA" | "#C9D6FF" | "#DCCFFF" | "#F6CDF2" | "#E8DAC8" | "#D9DEE5";
        export interface Session {
            token: string;
            user: User;
        }
        export interface User {
            id: string; // uuid
            email: string;
            name: string;
            iconId: number | null;
            iconColor: ProfileColor;
            /**
             * A path on this server; needs the session token.
             */
            photoUrl: string | null;
            notificationsOn: boolean;
            createdAt: string; // date-time
        }
        export interface UserChanges {
            name?: string;
            iconId?: number;
            iconColor?: ProfileColor;
            notificationsOn?: boolean;
        }
    }
}
declare namespace Paths {
    namespace GetHealth {
        namespace Responses {
            export interface $200 {
                status: "ok";
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace GetMe {
        namespace Responses {
            export type $200 = Components.Schemas.User;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace RequestSignInCode {
        export interface RequestBody {
            email: string;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace SignOut {
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace UpdateMe {
        export type RequestBody = Components.Schemas.UserChanges;
        namespace Responses {
            export type $200 = Components.Schemas.User;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
    namespace VerifySignInCode {
        export interface RequestBody {
            email: string;
            code: string;
        }
        namespace Responses {
            export type $200 = Components.Schemas.Session;
            export type $4XX = Components.Schemas.ErrorBody;
        }
    }
}

export interface OperationMethods {
  /**
   * getHealth - Answers 200 when the database answers
   */
  'getHealth'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetHealth.Responses.$200>
  /**
   * requestSignInCode - Emails a sign-in code, to known and unknown addresses alike
   */
  'requestSignInCode'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.RequestSignInCode.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RequestSignInCode.Responses.$204>
  /**
   * verifySignInCode - Exchanges a sign-in code for a session
   */
  'verifySignInCode'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.VerifySignInCode.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.VerifySignInCode.Responses.$200>
  /**
   * signOut - Ends the session, with its push token and sockets
   */
  'signOut'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SignOut.Responses.$204>
  /**
   * getMe - Returns the signed-in user
   */
  'getMe'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetMe.Responses.$200>
  /**
   * updateMe - Changes the name, the icon or the notifications switch
   */
  'updateMe'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.UpdateMe.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateMe.Responses.$200>
}

export interface PathsDictionary {
  ['/health']: {
    /**
     * getHealth - Answers 200 when the database answers
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetHealth.Responses.$200>
  }
  ['/auth/code']: {
    /**
     * requestSignInCode - Emails a sign-in code, to known and unknown addresses alike
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.RequestSignInCode.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RequestSignInCode.Responses.$204>
  }
  ['/auth/verify']: {
    /**
     * verifySignInCode - Exchanges a sign-in code for a session
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.VerifySignInCode.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.VerifySignInCode.Responses.$200>
  }
  ['/auth/session']: {
    /**
     * signOut - Ends the session, with its push token and sockets
     */
    'delete'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SignOut.Responses.$204>
  }
  ['/me']: {
    /**
     * getMe - Returns the signed-in user
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetMe.Responses.$200>
    /**
     * updateMe - Changes the name, the icon or the notifications switch
     */
    'patch'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.UpdateMe.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateMe.Responses.$200>
  }
}

export type Client = OpenAPIClient<OperationMethods, PathsDictionary>

export type ErrorBody = Components.Schemas.ErrorBody;
export type ProfileColor = Components.Schemas.ProfileColor;
export type Session = Components.Schemas.Session;
export type User = Components.Schemas.User;
export type UserChanges = Components.Schemas.UserChanges;
